import {StyleSheet} from 'react-native';

import QueryBoundary from '../../../components/feedback/QueryBoundary';
import Logo from '../../../components/graphics/Logo';
import RemoteImage from '../../../components/graphics/RemoteImage';
import Card from '../../../components/layout/Card';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import ProfileSkeleton from '../../../components/skeletons/ProfileSkeleton';
import Text from '../../../components/text/Text';
import {useGetOrganizationSettingsQuery} from '../../../services/api';
import {radii, spacing} from '../../../theme';
import {ORGANIZATION_SECTIONS} from './organizationSections';

const LOGO_SIZE = 72;

export default function OrganizationSettingsScreen({navigation}) {
  const settingsQuery = useGetOrganizationSettingsQuery();

  return (
    <Screen title="Organization">
      <QueryBoundary query={settingsQuery} skeleton={<ProfileSkeleton />}>
        {settings => (
          <ScrollContent onRefresh={settingsQuery.refetch}>
            <Card style={styles.identity}>
              {settings.logoImageId ? (
                <RemoteImage
                  url={`/images/${settings.logoImageId}`}
                  resizeMode="contain"
                  style={styles.logo}
                />
              ) : (
                <Logo size={LOGO_SIZE} />
              )}
              <Text variant="title" style={styles.name}>
                {settings.name}
              </Text>
            </Card>
            <RowGroup>
              {Object.entries(ORGANIZATION_SECTIONS).map(([section, {title, icon, getSummary}]) => (
                <ListRow
                  key={section}
                  icon={icon}
                  title={title}
                  subtitle={getSummary(settings)}
                  numberOfLines={2}
                  onPress={() => navigation.navigate('OrganizationForm', {section})}
                />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', paddingVertical: spacing.xxl},
  logo: {width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: radii.button},
  name: {textAlign: 'center'},
});
