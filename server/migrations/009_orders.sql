-- Up Migration
CREATE TABLE orders (
  id uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  event_id uuid NOT NULL REFERENCES events,
  status text NOT NULL CHECK (status IN ('pending', 'paid', 'failed', 'expired', 'refunded')),
  total_huf integer NOT NULL,
  -- The payment that yielded the tickets.
  payment_ref text,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- When the tickets were voided. The status stays 'paid' until the money is back.
  voided_at timestamptz(3)
);
CREATE INDEX ON orders (created_at, id);
CREATE INDEX ON orders (status, created_at, id) WHERE status <> 'paid';
CREATE INDEX ON orders (event_id, created_at, id);
CREATE INDEX ON orders (user_id, event_id);

CREATE TABLE order_items (
  order_id uuid REFERENCES orders,
  ticket_type_id uuid REFERENCES ticket_types,
  qty integer NOT NULL CHECK (qty > 0),
  price_huf integer NOT NULL,
  PRIMARY KEY (order_id, ticket_type_id)
);
CREATE INDEX ON order_items (ticket_type_id);

-- Here, in payments and in refunds, event_id is a copy of the order's, for the totals per event.
-- It has no foreign key, whose check would lock the event row that all buyers contend for.
CREATE TABLE tickets (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL,
  event_id uuid NOT NULL,
  ticket_type_id uuid NOT NULL,
  price_huf integer NOT NULL,
  code text NOT NULL UNIQUE,
  qr_payload text NOT NULL,
  status text NOT NULL DEFAULT 'valid' CHECK (status IN ('valid', 'used', 'void')),
  used_at timestamptz(3),
  FOREIGN KEY (order_id, ticket_type_id) REFERENCES order_items
);
CREATE INDEX ON tickets (order_id);
CREATE INDEX ON tickets (event_id, status) INCLUDE (ticket_type_id, price_huf);

-- One row per attempt. payment_ref, transaction_ref and payment_url come from the payment service;
-- nobody can pay an attempt before they are stored.
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  event_id uuid NOT NULL,
  amount_huf integer NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'declined', 'succeeded', 'cancelled', 'expired')),
  is_open boolean GENERATED ALWAYS AS (status IN ('pending', 'declined')) STORED,
  payment_ref text UNIQUE,
  transaction_ref text,
  payment_url text,
  -- When its state is next queried.
  due_at timestamptz(3),
  leased_until timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  completed_at timestamptz(3) CHECK ((completed_at IS NOT NULL) = (status = 'succeeded'))
);
CREATE INDEX ON payments (order_id);
CREATE UNIQUE INDEX ON payments (order_id) WHERE is_open;
CREATE INDEX ON payments (event_id) INCLUDE (amount_huf) WHERE status = 'succeeded';
CREATE INDEX ON payments (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX ON payments (completed_at) INCLUDE (amount_huf) WHERE completed_at IS NOT NULL;

-- A refund returns one whole payment.
CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL UNIQUE REFERENCES payments,
  order_id uuid NOT NULL REFERENCES orders,
  event_id uuid NOT NULL,
  amount_huf integer NOT NULL,
  reason text NOT NULL CHECK (
    reason IN ('event_cancelled', 'staff', 'late_payment', 'duplicate_payment', 'wrong_amount')),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  failure text CHECK ((failure IS NOT NULL) = (status = 'failed')),
  idempotency_key uuid NOT NULL DEFAULT gen_random_uuid(),
  attempt_count integer NOT NULL DEFAULT 0,
  -- The next attempt, or the end of the running attempt's lease.
  due_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  completed_at timestamptz(3) CHECK ((completed_at IS NOT NULL) = (status = 'succeeded'))
);
CREATE INDEX ON refunds (order_id);
CREATE INDEX ON refunds (event_id);
CREATE INDEX ON refunds (created_at, id);
CREATE INDEX ON refunds (status, created_at, id) WHERE status <> 'succeeded';
CREATE INDEX ON refunds (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX ON refunds (completed_at) INCLUDE (amount_huf) WHERE completed_at IS NOT NULL;

-- Every admission, and every offline admission that the server refused. The door makes the id.
CREATE TABLE check_ins (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  ticket_id uuid REFERENCES tickets,
  result text NOT NULL,
  is_undone boolean NOT NULL DEFAULT false,
  scanned_at timestamptz(3) NOT NULL
);
CREATE INDEX ON check_ins (event_id);
