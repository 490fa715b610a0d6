import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StatementSection } from '../../domain/statement';
import { type FormatContext, formatItems } from '../../services/receipt/statementRows';
import { StatementRows } from '../statement/StatementRows';
import { Button } from '../ui/Button';
import { CardFlatList } from '../ui/CardFlatList';
import { FullScreenModal } from '../ui/FullScreenModal';
import { ListRow } from '../ui/ListRow';
import { ModalScreen } from '../ui/Screen';

/** Inline rows render again on every keystroke, and move the payments further down. */
const MAX_INLINE_ROW_COUNT = 12;

interface MachineNetsProps {
  net: StatementSection;
  context: FormatContext;
}

/** Each machine's net, or for many machines a button that opens them as a virtualized list. */
export function MachineNets({ net, context }: MachineNetsProps) {
  const [isModalOpen, setIsModalOpen] = useState(false);
  if (net.items.length <= MAX_INLINE_ROW_COUNT) return <StatementRows rows={formatItems(context, net)} />;

  return (
    <>
      <Button
        label={context.t('totalCount.machineNets.show', { machineCount: net.items.length })}
        variant="link"
        size="medium"
        onPress={() => setIsModalOpen(true)}
      />
      {isModalOpen && <MachineNetsModal net={net} context={context} onClose={() => setIsModalOpen(false)} />}
    </>
  );
}

function MachineNetsModal({ net, context, onClose }: MachineNetsProps & { onClose: () => void }) {
  const insets = useSafeAreaInsets();
  return (
    <FullScreenModal onClose={onClose}>
      <ModalScreen title={context.t('totalCount.machineNets.title')} onClose={onClose}>
        <View style={[styles.list, { marginBottom: insets.bottom }]}>
          <CardFlatList
            items={formatItems(context, net).map((row, index) => ({ ...row, key: String(index) }))}
            getKey={({ key }) => key}
            renderRow={({ label, amount }) => <ListRow title={label} value={{ text: amount }} />}
          />
        </View>
      </ModalScreen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
