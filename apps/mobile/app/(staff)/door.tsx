export { DoorScreen as default } from '../../components/door/DoorScreen';
