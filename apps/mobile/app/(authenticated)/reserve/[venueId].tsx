export { ReserveScreen as default } from '../../../components/reservations/ReserveScreen';
