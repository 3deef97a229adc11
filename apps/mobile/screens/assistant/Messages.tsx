import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { AnswerSource, AssistantMessage } from '@investor-network/contract/assistant';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { SampleMarker } from '@/components/Badge';
import { layout } from '@/components/layout';
import { RichText } from '@/components/RichText';
import { SectionLabel, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openPath } from '@/navigation/open';
import { formatDay } from '@/services/dates';

export function PromptBubble({ content }: { content: string }) {
  return (
    <View style={styles.bubble}>
      <Text selectable>{content}</Text>
    </View>
  );
}

export function PendingExchange({ prompt }: { prompt: string }) {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      <PromptBubble content={prompt} />
      <View role="status" style={layout.row}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="note" tone="supporting" style={layout.shrink}>
          {t('assistant.thinking')}
        </Text>
      </View>
    </View>
  );
}

function SourceLink({ source }: { source: AnswerSource }) {
  const { id, number, headline, sourceName, publishedAt, isCited, isSample } = source;
  return (
    <Touchable role="link" onPress={() => openPath(`/news/${id}`)} style={styles.source}>
      <Text variant="label" tone="link">
        {isCited ? `[${number}] ${headline}` : headline}
      </Text>
      <View style={layout.wrap}>
        <Text variant="caption" tone="faint">{`${sourceName} · ${formatDay(publishedAt)}`}</Text>
        {isSample && <SampleMarker />}
      </View>
    </Touchable>
  );
}

export function Answer({ message: { content, sources } }: { message: AssistantMessage }) {
  const { t } = useTranslation();
  return (
    <View role="article" style={layout.stack}>
      <RichText markdown={content} variant="excerpt" headings />
      {sources[0] && (
        <View style={layout.panel}>
          <SectionLabel>{t(sources[0].isCited ? 'assistant.cited' : 'assistant.given')}</SectionLabel>
          {sources.map((source) => (
            <SourceLink key={source.id} source={source} />
          ))}
        </View>
      )}
      <Text variant="caption" tone="faint">
        {t('assistant.footer')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  source: { minHeight: sizes.target, justifyContent: 'center' },
});
