import {Dimensions} from 'react-native';

// The preset's default is 750×1334 with a fontScale of 2, which is a tablet with enlarged text.
const PHONE_METRICS = {width: 390, height: 844, scale: 3, fontScale: 1};

beforeEach(() => {
  Dimensions.set({window: PHONE_METRICS, screen: PHONE_METRICS});
});
