import ArrowUpOnSquareIcon from 'react-native-heroicons/outline/ArrowUpOnSquareIcon';
import DocumentIcon from 'react-native-heroicons/outline/DocumentIcon';
import {useDispatch} from 'react-redux';

import IconButton from '../../components/buttons/IconButton';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../services/ServicesContext';
import AgendaItemBoundary from './agenda/AgendaItemBoundary';
import {useAgendaQuery} from './agenda/useAgendaQuery';
import {sharePresentation} from './files/eventFiles';
import PageSkeleton from './files/PageSkeleton';
import PresentationContent from './files/PresentationContent';

export default function PresentationViewerScreen({route}) {
  const {eventId, presentationId} = route.params;
  const dispatch = useDispatch();
  const {canDisplayOfficeFiles} = useServices();
  const agendaQuery = useAgendaQuery(eventId);
  const presentation = agendaQuery.currentData?.presentations.find(({id}) => id === presentationId);
  const [shareFile, isSharing] = useAsyncAction(() =>
    dispatch(sharePresentation(eventId, presentation)),
  );

  function renderContent() {
    return presentation.pageCount > 0 || canDisplayOfficeFiles ? (
      <PresentationContent eventId={eventId} presentation={presentation} />
    ) : (
      <EmptyState
        icon={DocumentIcon}
        title="This file opens in another app"
        message={`Choose an app that reads ${presentation.fileExtension.toUpperCase()} files.`}
        action={{label: 'Open with…', isBusy: isSharing, onPress: shareFile}}
      />
    );
  }

  return (
    <Screen
      title={presentation?.title ?? 'Presentation'}
      headerRight={
        presentation && (
          <IconButton
            icon={ArrowUpOnSquareIcon}
            label="Share file"
            isBusy={isSharing}
            onPress={shareFile}
          />
        )
      }>
      <AgendaItemBoundary query={agendaQuery} item={presentation} skeleton={<PageSkeleton />}>
        {renderContent}
      </AgendaItemBoundary>
    </Screen>
  );
}
