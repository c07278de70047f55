export { ReservableVenuesScreen as default } from '../../../components/reservations/ReservableVenuesScreen';
