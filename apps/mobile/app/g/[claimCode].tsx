export { GiftLinkRoute as default } from '../../components/gifts/GiftLinkRoute';
