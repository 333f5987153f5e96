import {useState} from 'react';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import Section from '../../../components/layout/Section';
import PresentationRow from '../../../components/lists/PresentationRow';
import RowGroup from '../../../components/lists/RowGroup';
import ListSkeleton from '../../../components/skeletons/ListSkeleton';
import {useDeletePresentationMutation, useGetAgendaQuery} from '../../../services/api';
import ConfirmRequestSheet from '../common/ConfirmRequestSheet';
import {useDocumentPicker} from '../common/useDocumentPicker';
import PresentationUploadSheet from './PresentationUploadSheet';

const MAX_FILE_MEGABYTES = 100;

export default function PresentationListScreen({route}) {
  const {eventId, sessionId} = route.params;
  const agendaQuery = useGetAgendaQuery({eventId});
  const [deletePresentation] = useDeletePresentationMutation();
  const [pickedFile, setPickedFile] = useState(null);
  const [presentationIdToDelete, setPresentationIdToDelete] = useState(null);
  const {title, presentations = []} =
    agendaQuery.currentData?.sessions.find(({id}) => id === sessionId) ?? {};

  const [pickFile, isPicking] = useDocumentPicker({
    kind: 'presentation',
    maxMegabytes: MAX_FILE_MEGABYTES,
    onPick: setPickedFile,
  });

  function renderPresentation(presentation) {
    return (
      <PresentationRow
        key={presentation.id}
        eventId={eventId}
        presentation={presentation}
        accessory={
          <IconButton
            icon={TrashIcon}
            label={`Delete ${presentation.title}`}
            variant="plain"
            onPress={() => setPresentationIdToDelete(presentation.id)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title="Presentations"
      footer={
        title && (
          <Button
            label="Choose a file"
            icon={ArrowUpTrayIcon}
            isBusy={isPicking}
            onPress={pickFile}
          />
        )
      }>
      <QueryBoundary query={agendaQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {() => (
          <ScrollContent onRefresh={agendaQuery.refetch}>
            <Section title={title ?? 'This session was deleted'}>
              <RowGroup>
                {presentations.map(renderPresentation)}
                {presentations.length === 0 && (
                  <EmptyState
                    icon={PresentationChartBarIcon}
                    title="No presentations yet"
                    message="Upload slides or handouts for attendees to read in the app."
                  />
                )}
              </RowGroup>
            </Section>
            <Banner
              title="PDF works best."
              message={`PDFs and images open in the app on every phone. Office files need another app on Android. The limit is ${MAX_FILE_MEGABYTES} MB and 500 pages.`}
            />
          </ScrollContent>
        )}
      </QueryBoundary>
      <PresentationUploadSheet
        sessionId={sessionId}
        file={pickedFile}
        onClose={() => setPickedFile(null)}
      />
      <ConfirmRequestSheet
        isVisible={presentationIdToDelete !== null}
        title="Delete this presentation?"
        message="Attendees can no longer open it."
        confirmLabel="Yes, delete it"
        successMessage="Presentation deleted"
        isDestructive
        onConfirm={() => deletePresentation({presentationId: presentationIdToDelete}).unwrap()}
        onClose={() => setPresentationIdToDelete(null)}
      />
    </Screen>
  );
}
