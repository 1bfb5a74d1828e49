import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

/** The four ways to get a list. */
export function useHomeActions() {
  const { t } = useTranslation();
  const router = useRouter();
  return {
    newList: { label: t('home.newList'), icon: Plus, onPress: () => router.navigate('/lists/new') },
    library: { label: t('home.library'), icon: LibraryBig, onPress: () => router.navigate('/library') },
    import: { label: t('home.import'), icon: FileDown, onPress: () => router.navigate('/import') },
    scan: { label: t('home.scan'), icon: ScanLine, onPress: () => router.navigate('/scan') },
  };
}
