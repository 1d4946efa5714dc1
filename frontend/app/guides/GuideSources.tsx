import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { useFormatters } from '../../src/formatting/use-formatters';
import type { Guide } from '../../src/guides/guides';

/** Sources are text, not links: opening one would use data and leave a trace in the browser's history. */
export function GuideSources({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation('guides');
  const { t: tCommon } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Text testID="guide-date" variant="caption" color="textMuted" align="center">
        {t('sources.notice', { date: formatDate(guide.updatedOn) })}
      </Text>
      <Button
        testID="guide-sources"
        variant="text"
        label={t('sources.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        testID="guide-sources-sheet"
        isVisible={isSheetVisible}
        title={t('sources.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text color="textMuted">{t('sources.warning')}</Text>
        <ListCard>
          {guide.sources.map((source) => (
            <ListRow key={source} title={new URL(source).hostname.replace(/^www\./, '')}>
              <Text variant="caption" color="textMuted" selectable>
                {source}
              </Text>
            </ListRow>
          ))}
        </ListCard>
        {/* Gives a hardware keyboard a focus target at the end of the scrolling list. */}
        <Button
          testID="guide-sources-done"
          variant="secondary"
          label={tCommon('actions.close')}
          onPress={() => setIsSheetVisible(false)}
        />
      </Sheet>
    </>
  );
}
