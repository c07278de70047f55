export { ClaimCodeScreen as default } from '../../../components/gifts/ClaimCodeScreen';
