import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import type { TicketGroup } from '../tickets/ticketGroups';
import { TicketGroupPass } from '../tickets/TicketGroupPass';
import { Button, Fill, Illustration, Panel, Row, Section, Text } from '../ui';

function NoTicketPanel(): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      <Row>
        <Fill>
          <Text variant="heading" role="heading">
            {t('home.noTicketTitle')}
          </Text>
          <Text variant="secondary" color="secondaryText">
            {t('home.noTicketMessage')}
          </Text>
        </Fill>
        <Illustration name="nightlife" size="small" />
      </Row>
      <Button
        size="compact"
        label={t('tickets.findVenue')}
        onPress={() => router.navigate('/explore')}
      />
    </Panel>
  );
}

export function NextTicket({ group }: { group: TicketGroup | undefined }): ReactNode {
  const { t } = useTranslation();

  if (!group) return <NoTicketPanel />;

  const isAdmitted = group.primaryTicket.status === 'used';
  return (
    <Section title={t(isAdmitted ? 'home.tonight' : 'home.nextTicket')}>
      <TicketGroupPass group={group} />
    </Section>
  );
}
