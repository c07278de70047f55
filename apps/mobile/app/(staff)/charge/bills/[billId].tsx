export { StaffBillScreen as default } from '../../../../components/charge/StaffBillScreen';
