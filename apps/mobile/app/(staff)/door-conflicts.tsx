export { DoorConflictsScreen as default } from '../../components/door/DoorConflictsScreen';
