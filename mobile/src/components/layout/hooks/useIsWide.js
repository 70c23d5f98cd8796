import { useWindowDimensions } from 'react-native';
import { wideFrom } from '../../../theme';

export const useIsWide = () => useWindowDimensions().width >= wideFrom;
