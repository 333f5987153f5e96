import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import LifebuoyIcon from 'react-native-heroicons/outline/LifebuoyIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import Icon from '../../components/graphics/Icon';
import Section from '../../components/layout/Section';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useGetOrganizationQuery} from '../../services/api';
import {formatEmail} from '../../utils/text';

export default function HelpSection() {
  const {supportEmail, termsUrl, privacyUrl} = useGetOrganizationQuery().data ?? {};

  if (!supportEmail && !termsUrl && !privacyUrl) {
    return null;
  }
  return (
    <Section title="Help and policies">
      <RowGroup>
        {Boolean(supportEmail) && (
          <ExternalLinkRow
            icon={LifebuoyIcon}
            title="Contact support"
            subtitle={formatEmail(supportEmail)}
            url={`mailto:${supportEmail}`}
          />
        )}
        {Boolean(termsUrl) && (
          <ExternalLinkRow icon={DocumentTextIcon} title="Terms of use" url={termsUrl} />
        )}
        {Boolean(privacyUrl) && (
          <ExternalLinkRow icon={ShieldCheckIcon} title="Privacy policy" url={privacyUrl} />
        )}
      </RowGroup>
    </Section>
  );
}

function ExternalLinkRow({url, ...rowProps}) {
  const openUrl = useOpenUrl();
  const isTextLarge = useIsTextLarge();

  return (
    <ListRow
      role="link"
      hasIconCircle={false}
      trailing={
        !isTextLarge && <Icon icon={ArrowTopRightOnSquareIcon} size={18} color="textSecondary" />
      }
      onPress={() => openUrl(url)}
      {...rowProps}
    />
  );
}
