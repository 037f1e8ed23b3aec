import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { addResetHandler } from '../../device';

addResetHandler(() => AsyncStorage.clear());

export default AsyncStorage;
