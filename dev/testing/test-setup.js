import { beforeEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// Screens load their data over HTTP from the fake API, which takes longer on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => AsyncStorage.clear());
