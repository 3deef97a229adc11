import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { deckRoutes } from '@investor-network/contract/decks';
import {
  listingReportRoutes,
  PERSON_STATUSES,
  type Person,
  type PersonChange,
} from '@investor-network/contract/listing-report';
import { formatCompactAmount } from '@investor-network/contract/money';
import { colors, sizes, space } from '@investor-network/design-tokens';
import { Avatar } from '@/components/Avatar';
import { Button, IconButton } from '@/components/Button';
import { isLargeText, layout } from '@/components/layout';
import { openMenu } from '@/components/prompts';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { labelOf } from '@/i18n/vocabulary';
import { openPath } from '@/navigation/open';
import { openChatWith } from '@/screens/chats/open-chat';
import { call } from '@/services/api';
import type { PrivateNote } from '../NoteSheet';
import { refreshReport } from '../queries';
import { NoteButton, StatusButton, statusItems } from '../row-parts';

const statusLabel = (status: Person['status']) => t(`investors.person.statuses.${status}`);

function chequeOf({ min, max, currency }: NonNullable<Person['cheque']>) {
  const [least = '', most = ''] = [min, max].map((amount) => formatCompactAmount(amount ?? 0, currency));
  return t(`investors.person.cheque.${min && max ? 'range' : min ? 'from' : 'upTo'}`, {
    min: least,
    max: most,
  });
}

function deckOf({ state, reads }: NonNullable<Person['deck']>) {
  if (state === 'asked' || state === 'withdrawn') return t(`investors.person.${state}`);
  return reads > 0 ? t('investors.person.reads', { count: reads }) : t('investors.person.allowed');
}

/** "Interested · about €50K · Norda Seed" */
function detailsOf({ member, firm, cheque, interest, deck }: Person): string {
  return [
    interest && t('investors.person.interested'),
    interest?.amount &&
      t('investors.person.amount', { amount: formatCompactAmount(interest.amount, interest.currency) }),
    deck && deckOf(deck),
    [firm || labelOf('role', member.role), cheque && !interest?.amount && chequeOf(cheque)]
      .filter(Boolean)
      .join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface PersonRowProps {
  projectId: string;
  isLive: boolean;
  person: Person;
  onEditNote: (note: PrivateNote) => void;
}

export function PersonRow({ projectId: id, isLive, person, onEditNote }: PersonRowProps) {
  const { member, interest, deck, status, note } = person;
  const name = member.displayName;
  const params = { id, memberId: member.id };
  const refresh = () => refreshReport(id);
  const change = (body: PersonChange) =>
    call(listingReportRoutes.changePerson, { params, body }).then(refresh);
  const allow = () => call(deckRoutes.allow, { params }).then(refresh, toast.error);
  const withdraw = () => call(deckRoutes.withdraw, { params }).then(refresh, toast.error);
  const write = () => openChatWith(member.id, { kind: 'project', id });
  const editNote = () =>
    onEditNote({
      key: `person ${id} ${member.id}`,
      subject: name,
      text: note,
      read: () => call(listingReportRoutes.person, { params }),
      save: (text) => change({ note: text }),
    });

  const deckState = isLive ? deck?.state : undefined;
  const openActions = () =>
    openMenu({
      title: name,
      items: [
        ...statusItems(
          PERSON_STATUSES,
          status,
          statusLabel,
          (chosen) => void change({ status: chosen }).catch(toast.error),
        ),
        { label: t('investors.person.write', { name }), icon: 'chat-bubble-outline', onPress: write },
        !note && { label: t('investors.note.add'), icon: 'edit-note', onPress: editNote },
        deckState === 'withdrawn' && {
          label: t('investors.person.allowDeck'),
          icon: 'lock-open',
          onPress: allow,
        },
        deckState &&
          deckState !== 'withdrawn' && {
            label: t(
              deckState === 'asked' ? 'investors.person.declineDeck' : 'investors.person.withdrawDeck',
            ),
            icon: 'lock-outline',
            danger: true,
            onPress: withdraw,
          },
      ],
    });

  return (
    <View role="article" style={styles.row}>
      <View style={layout.rowOrStack}>
        <Touchable
          role="link"
          onPress={() => openPath(`/members/${member.id}`)}
          style={[!isLargeText && layout.fill, layout.row, styles.link]}
        >
          <Avatar member={member} />
          <View style={layout.fill}>
            <Text variant="name" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" tone="faint">
              {detailsOf(person)}
            </Text>
          </View>
        </Touchable>
        <View style={layout.row}>
          {deckState === 'asked' && (
            <Button
              compact
              kind="outline"
              label={t('investors.person.allow')}
              aria-label={t('investors.person.allowNamed', { name })}
              onPress={allow}
            />
          )}
          {deckState !== 'asked' && status === 'new' && (
            <IconButton
              icon="chat-bubble-outline"
              size="medium"
              label={t('investors.person.write', { name })}
              onPress={write}
            />
          )}
          <StatusButton
            name={name}
            status={statusLabel(status)}
            tone={status === 'new' ? 'gold' : undefined}
            onPress={openActions}
          />
        </View>
      </View>
      {interest && interest.note !== '' && (
        <Text variant="excerpt" selectable style={[styles.underName, styles.said]}>
          {t('investors.person.said', { note: interest.note })}
        </Text>
      )}
      {Boolean(note) && (
        <View style={[layout.row, styles.underName]}>
          <NoteButton name={name} note={note} onPress={editNote} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  link: { minHeight: sizes.target, gap: space.md },
  said: { paddingVertical: space.xs },
  underName: { marginLeft: isLargeText ? 0 : 32 + space.md },
});
