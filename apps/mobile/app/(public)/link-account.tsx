export { LinkAccountScreen as default } from '../../components/auth/LinkAccountScreen';
