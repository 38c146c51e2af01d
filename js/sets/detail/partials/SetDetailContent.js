import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useId} from 'react';
import {useFreeLimits} from '../../../billing/useFreeLimits';
import {AllergyBanner} from '../../../components/AllergyBanner';
import {Button} from '../../../components/Button';
import {Footer} from '../../../components/Footer';
import {RejectionNotice} from '../../../syncStatus/RejectionNotice';
import {ScrollContent} from '../../../components/ScrollContent';
import {usePlatform} from '../../../context';
import {isExtensionSet} from '../../../domain/setSummary';
import {isMapEmpty} from '../../../lashMap/zones';
import {PhotoGrid} from '../../../photos/PhotoGrid';
import {strings} from '../../../strings';
import {useDeleteLashSet} from '../../useDeleteLashSet';
import {DetailsCard} from './DetailsCard';
import {MapSection, NoMapCard} from './MapSection';
import {SetDetailHeader} from './SetDetailHeader';

/** Keeps the display on while the calling screen is focused. */
function useKeepAwake() {
  const {keepAwake} = usePlatform();
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activateTag(tag);
      return () => keepAwake.deactivateTag(tag);
    }, [keepAwake, tag]),
  );
}

export function SetDetailContent({client, lashSet, photos, onDeleted}) {
  const navigation = useNavigation();
  const {openNewSetEditor} = useFreeLimits();
  const deleteLashSet = useDeleteLashSet();
  const hasMap = !isMapEmpty(lashSet.map);
  useKeepAwake();

  function openSetEditor() {
    navigation.navigate('SetEditor', {clientId: client.id, lashSetId: lashSet.id});
  }

  async function handleDelete() {
    if (await deleteLashSet(lashSet, photos.length)) {
      onDeleted();
    }
  }

  return (
    <>
      <SetDetailHeader client={client} lashSet={lashSet} onEdit={openSetEditor} onDelete={handleDelete} />
      <AllergyBanner client={client} />
      <ScrollContent>
        <RejectionNotice recordId={lashSet.id} />
        {hasMap && <MapSection map={lashSet.map} />}
        {!hasMap && isExtensionSet(lashSet) && <NoMapCard onAddMap={openSetEditor} />}
        <PhotoGrid clientId={client.id} lashSetId={lashSet.id} photos={photos} />
        <DetailsCard lashSet={lashSet} />
      </ScrollContent>
      <Footer>
        <Button
          icon="repeat"
          label={strings.setDetail.repeat}
          onPress={() => openNewSetEditor({clientId: client.id, repeatSetId: lashSet.id})}
        />
      </Footer>
    </>
  );
}
