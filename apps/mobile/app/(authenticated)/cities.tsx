export { CitiesScreen as default } from '../../components/explore/CitiesScreen';
