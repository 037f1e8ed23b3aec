import { formatInstant, formatNumber, formatPriceHuf } from '@kapualj/domain/format';
import { useTheme } from '@mui/material';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { DetailList } from '../ui/DetailList.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { Section } from '../ui/Section.jsx';

const DAY_COUNT = 30;

// Refunds point down, so that the two series differ by more than colour.
const getRefundBar = ({ refundedHuf }) => -refundedHuf;

function DailyBars({ days }) {
  const { palette } = useTheme();
  const axisProps = {
    axisLine: false,
    tickLine: false,
    tick: { fill: palette.text.secondary, fontSize: 13 },
  };
  const barProps = { stackId: 'day', radius: [5, 5, 0, 0], isAnimationActive: false };
  return (
    <BarChart
      responsive
      data={days}
      stackOffset="sign"
      aria-label="Napi befizetések és visszatérítések"
      style={{ width: '100%', height: 280, marginTop: 24 }}
    >
      <CartesianGrid vertical={false} stroke={palette.divider} />
      <XAxis
        {...axisProps}
        dataKey="date"
        minTickGap={32}
        tickFormatter={(date) => formatInstant(date, 'MMM d.')}
      />
      <YAxis {...axisProps} width={72} tickFormatter={(amountHuf) => formatNumber(amountHuf)} />
      <Tooltip
        separator=": "
        isAnimationActive={false}
        cursor={{ fill: palette.action.hover }}
        contentStyle={{
          background: palette.background.paper,
          borderColor: palette.divider,
          borderRadius: 14,
        }}
        labelFormatter={(date) => formatInstant(date, 'MMMM d., EEEE')}
        formatter={(amountHuf) => formatPriceHuf(Math.abs(amountHuf))}
      />
      <Legend iconType="circle" labelStyle={{ color: palette.text.secondary }} />
      <Bar {...barProps} name="Befizetés" dataKey="chargedHuf" fill={palette.fill.blue} />
      <Bar {...barProps} name="Visszatérítés" dataKey={getRefundBar} fill={palette.fill.orange} />
    </BarChart>
  );
}

function renderDays({ items: days }) {
  if (days.every(({ chargedHuf, refundedHuf }) => chargedHuf + refundedHuf === 0)) {
    return <EmptyState text="Ebben az időszakban nem volt kártyás jegyvásárlás." />;
  }
  const formatTotal = (key) => formatPriceHuf(days.reduce((sum, day) => sum + day[key], 0));
  return (
    <>
      <DetailList
        minColumnWidth={130}
        items={[
          { label: 'Mai bevétel', value: formatPriceHuf(days.at(-1).netHuf) },
          { label: 'Összes befizetés', value: formatTotal('chargedHuf') },
          { label: 'Összes visszatérítés', value: formatTotal('refundedHuf') },
          { label: 'Egyenleg', value: formatTotal('netHuf') },
        ]}
      />
      <DailyBars days={days} />
    </>
  );
}

export function SalesChart() {
  const query = useStaffQuery('/sales/days', { query: { dayCount: DAY_COUNT } });
  return (
    <Section title={`Jegybevétel az elmúlt ${DAY_COUNT} napban`}>
      <QueryState query={query}>{renderDays}</QueryState>
    </Section>
  );
}
