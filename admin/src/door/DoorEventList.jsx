import { useListContext } from 'react-admin';
import { EVENT_COLUMN } from '../events/event-columns.jsx';
import { CountMeter } from '../ui/CountMeter.jsx';
import { ListTable, ResourceList } from '../ui/ResourceList.jsx';
import { TableSection } from '../ui/TableSection.jsx';
import { useDoorState } from './useDoor.js';

const COLUMNS = [
  EVENT_COLUMN,
  {
    label: 'Belépett',
    render: ({ admittedCount, ticketCount }) => (
      <CountMeter count={admittedCount} total={ticketCount} />
    ),
  },
];

const getDoorPath = ({ id }) => `/door/${id}`;

function EventTable() {
  const { manifests } = useDoorState();
  if (!useListContext().error) {
    return (
      <ListTable
        columns={COLUMNS}
        emptyText="Nincs közelgő jegyes esemény."
        getPath={getDoorPath}
      />
    );
  }
  return (
    <TableSection
      title="Kapcsolat nélkül is megnyitható"
      columns={[EVENT_COLUMN]}
      records={Object.values(manifests).map(({ event }) => event)}
      getPath={getDoorPath}
    />
  );
}

export function DoorEventList() {
  return (
    <ResourceList resource="door/events" eyebrow="Beléptetés" title="Válasszon eseményt">
      <EventTable />
    </ResourceList>
  );
}
