import { useNavigation } from '@react-navigation/native';
import { useProGate } from '../../context/proGate';

/** Opens the Parameter Editor, or the Upgrade sheet for a free user at the limit. */
export function useOpenNewParameter(): () => void {
  const navigation = useNavigation();
  const { requireParameterSlots } = useProGate();
  return () => requireParameterSlots(1, () => navigation.navigate('ParameterCreate'));
}
