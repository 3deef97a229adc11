import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MATCH_RULES } from '@investor-network/contract/matches';
import { sizes, space } from '@investor-network/design-tokens';
import { Marker } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { isLargeText, layout } from '@/components/layout';
import { MemberRow } from '@/components/MemberRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openPath } from '@/navigation/open';
import { Byline } from '@/screens/feed/FeedRow';
import { ProjectSummary } from '@/screens/projects/ProjectRow';
import { MatchReasons } from './MatchReasons';
import type { ShownMatch } from './queries';
import { useMatchActions } from './use-match-actions';

export function MatchRow({ match, ownProjectId }: { match: ShownMatch; ownProjectId?: string }) {
  const { t } = useTranslation();
  const action = useMatchActions(match, ownProjectId);
  const name = match.project?.title ?? match.member.displayName;
  const isConnected = match.state === 'connected';

  if (match.isDismissed) {
    return (
      <View style={[layout.listRow, layout.row]}>
        <Text role="status" variant="note" tone="supporting" style={layout.fill}>
          {t('matches.dismissed', { name, days: MATCH_RULES.dismissalDays })}
        </Text>
        <Button
          compact
          kind="outline"
          label={t('matches.undo')}
          aria-label={t('matches.undoNamed', { name })}
          {...action('undo')}
        />
      </View>
    );
  }

  return (
    <View role="article" style={layout.listRow}>
      <Target match={match} />
      <MatchReasons reasons={match.reasons} />
      <View style={[layout.wrap, styles.actions]}>
        {isConnected && <Marker label={t('matches.connected')} tone="link" />}
        <View style={layout.fill} />
        <Button
          compact
          kind="quiet"
          label={t('matches.dismiss')}
          aria-label={t('matches.dismissNamed', { name })}
          {...action('dismiss')}
        />
        <Button
          compact
          kind={isConnected ? 'outline' : 'primary'}
          label={t(isConnected ? 'matches.openChat' : 'matches.connect')}
          aria-label={t(isConnected ? 'matches.openChatWith' : 'matches.connectWith', { name })}
          {...action('connect')}
        />
      </View>
    </View>
  );
}

/** The member or the project, as a link, with the score at its right. */
function Target({ match: { member, project, targetId, score } }: { match: ShownMatch }) {
  const { t } = useTranslation();
  const figure = (
    <Text variant="name" tone="gold">
      {t('matches.score', { percent: Math.round(score * 100) })}
    </Text>
  );
  if (!project) return <MemberRow member={member}>{figure}</MemberRow>;
  return (
    <Touchable role="link" onPress={() => openPath(`/projects/${targetId}`)} style={styles.target}>
      <View style={layout.rowOrStack}>
        <View style={[layout.row, !isLargeText && layout.fill]}>
          <Icon name="rocket-launch" size="small" tone="gold" />
          <Byline
            name={t('feed.project.kind')}
            tone="gold"
            details={[member.displayName]}
            isSample={member.isSample}
          />
        </View>
        {figure}
      </View>
      <ProjectSummary project={{ ...project, id: targetId }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, gap: space.sm },
  actions: { justifyContent: 'flex-end', columnGap: space.md },
});
