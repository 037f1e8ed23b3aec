// One chunk for both pages, so that either can be opened from the other without a connection.
export { DoorEventList } from './DoorEventList.jsx';
export { DoorPage } from './DoorPage.jsx';
