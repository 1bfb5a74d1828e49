import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderBar } from './Header';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { SearchField, type SearchFieldProps } from './SearchField';

export function SearchHeader({ onClose, ...fieldProps }: SearchFieldProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <View style={layout.fill}>
        <SearchField autoFocus {...fieldProps} />
      </View>
      <IconButton label={t('common.closeSearch')} icon={X} onPress={onClose} />
    </HeaderBar>
  );
}
