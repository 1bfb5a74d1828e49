import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { deleteList } from '../../database/lists';
import type { List } from '../../domain/lists/list';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { DestructiveConfirmation } from '../../ui/DestructiveConfirmation';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/theme';

export function ListMenu({ list }: { list: List }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { database } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const closeMenu = () => setIsOpen(false);

  const deletion = useAction(
    async () => {
      closeMenu();
      await deleteList(database, list.id);
    },
    { navigate: () => router.dismissTo('/') },
  );

  function openMenu() {
    setIsConfirmingDeletion(false);
    setIsOpen(true);
  }

  function openRoute(path: string) {
    closeMenu();
    router.navigate(path);
  }

  const links = [
    { title: t('list.rename'), icon: PencilLine, path: `/lists/${list.id}/settings?focus=name` },
    { title: t('listForm.editTitle'), icon: SlidersHorizontal, path: `/lists/${list.id}/settings` },
    { title: t('list.importPairs'), icon: FileDown, path: `/import?listId=${list.id}` },
  ];

  return (
    <>
      <IconButton label={t('list.menu')} icon={Ellipsis} onPress={openMenu} />
      <Sheet isVisible={isOpen} onClose={closeMenu}>
        {isConfirmingDeletion ? (
          <DestructiveConfirmation
            title={t('list.delete.title', { name: list.name })}
            message={t('list.delete.message')}
            confirmLabel={t('list.delete.confirm')}
            onConfirm={deletion.run}
            onCancel={closeMenu}
          />
        ) : (
          <View style={styles.rows}>
            {links.map(({ title, icon, path }) => (
              <Row
                key={path}
                title={title}
                leading={<IconTile icon={icon} size={40} />}
                onPress={() => openRoute(path)}
              />
            ))}
            <Row
              title={t('list.delete.action')}
              titleColor="error"
              leading={<IconTile icon={Trash} tint="error" size={40} />}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </View>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg },
});
