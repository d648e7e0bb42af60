import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { pushParam } from '@/lib/paramHistory';
import type { AdminParams, AdminSectionName, AdminSectionParams, AdminStackParamList } from '@/types/admin';

interface AdminNavigation {
  /** Pushes a screen, so the current one keeps its filters and unsaved form until the user goes back. */
  openSection: (section: AdminSectionName, params?: AdminParams) => void;
  setParams: (params: AdminParams) => void;
  pushParam: (name: keyof AdminParams, value: string) => void;
  replaceParams: (params: AdminSectionParams) => void;
  goBack: () => void;
}

export function useAdminNavigation(): AdminNavigation {
  const { dispatch, push, isFocused, setParams, replaceParams, goBack } =
    useNavigation<NativeStackNavigationProp<AdminStackParamList, 'AdminSection'>>();
  return {
    openSection: (section, params) => {
      // The second tap of a double tap arrives after the screen has lost the focus.
      if (isFocused()) push('AdminSection', { section, ...params });
    },
    setParams,
    pushParam: (name, value) => dispatch(pushParam(name, value)),
    replaceParams,
    goBack,
  };
}
