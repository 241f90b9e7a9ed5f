import type { ReactElement } from 'react';
import { ListRow, RowGroup, Section } from '../../components';
import { t } from '../../i18n';

const EFFECTS = [
  { name: 'returns', icon: 'delete-restore' },
  { name: 'keeps', icon: 'shield-check-outline' },
  { name: 'newer', icon: 'update' },
] as const;

export function RestoreEffects(): ReactElement {
  return (
    <Section title={t('backup.restore.effects')}>
      <RowGroup>
        {EFFECTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`backup.restore.${name}Title`)}
            caption={t(`backup.restore.${name}Caption`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
