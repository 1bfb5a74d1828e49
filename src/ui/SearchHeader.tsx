import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';

import { HeaderBar } from './Header';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { SearchField, type SearchFieldProps } from './SearchField';

export function SearchHeader({ onClose, ...fieldProps }: SearchFieldProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  // Android's back button closes the search before it closes the screen.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onClose]);

  return (
    <HeaderBar>
      <View style={layout.fill}>
        <SearchField autoFocus {...fieldProps} />
      </View>
      <IconButton label={t('common.closeSearch')} icon={X} onPress={onClose} />
    </HeaderBar>
  );
}
