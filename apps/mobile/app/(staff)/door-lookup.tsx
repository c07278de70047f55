export { GuestLookupScreen as default } from '../../components/door/GuestLookupScreen';
