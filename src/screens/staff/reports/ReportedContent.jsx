import {useCallback} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import Banner from '../../../components/feedback/Banner';
import Text from '../../../components/text/Text';
import {useThunkResult} from '../../../hooks/useThunkResult';
import {radii, spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import {formatDateTime} from '../../../utils/dates';
import {joinWithDot} from '../../../utils/text';
import {loadReportImage} from './reportImages';

const MIN_ASPECT_RATIO = 0.6;
const CONVERSATION_TYPE_LABELS = {
  direct: 'Direct message',
  group: 'Group message',
  event_room: 'Event room message',
};

/** @param {{report: import('../../../services/api/generated/schema').ReportDetail}} props */
export default function ReportedContent({report: {id, message, reportedUser}}) {
  if (!message) {
    return reportedUser.bio ? (
      <Quotation label="Bio">
        <Text>{reportedUser.bio}</Text>
      </Quotation>
    ) : null;
  }

  const {body, conversationType, deleted, image, sentAt} = message;
  return (
    <Quotation
      label={joinWithDot(CONVERSATION_TYPE_LABELS[conversationType], formatDateTime(sentAt))}>
      {image && <ReportedImage reportId={id} image={image} />}
      {Boolean(body) && <Text>{body}</Text>}
      {deleted && <Text color="textSecondary">This message has since been deleted.</Text>}
    </Quotation>
  );
}

function Quotation({label, children}) {
  const {colors} = useTheme();

  return (
    <View style={[styles.quotation, {backgroundColor: colors.surfaceMuted}]}>
      <Text variant="chip" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

function ReportedImage({reportId, image}) {
  const {colors} = useTheme();
  const createThunk = useCallback(() => loadReportImage(reportId), [reportId]);
  const {data: uri, error, reload} = useThunkResult(createThunk);
  const aspectRatio = Math.max(image.width / image.height, MIN_ASPECT_RATIO);

  if (error) {
    return (
      <Banner
        tone="warning"
        title="This photo didn’t load."
        action={{label: 'Retry', onPress: reload}}
      />
    );
  }
  return (
    <View style={[styles.frame, {aspectRatio, backgroundColor: colors.border}]}>
      {uri && (
        <Image
          accessible
          role="img"
          aria-label="Reported photo"
          source={{uri}}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quotation: {gap: spacing.sm, padding: spacing.md, borderRadius: radii.button},
  frame: {overflow: 'hidden', borderRadius: radii.field},
});
