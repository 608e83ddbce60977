import { CommonActions, type NavigationAction } from '@react-navigation/native';

/** Returns the action that opens the form of the draft stored under `draftKey`. */
export function createOpenDraftAction(draftKey: string): NavigationAction {
  const [formName, id] = draftKey.split(':');
  switch (formName) {
    case 'lost_pet':
      return CommonActions.navigate('NewLostPet');
    case 'sighting':
      return CommonActions.navigate('NewSighting', { lostPetId: id });
    case 'report_edit':
      return CommonActions.navigate('EditReport', { reportId: id });
    case 'lost_pet_edit':
      return CommonActions.navigate('EditLostPet', { lostPetId: id });
    default:
      return CommonActions.navigate('NewReport');
  }
}
