export { PurchaseScreen as default } from '../../../components/checkout/PurchaseScreen';
