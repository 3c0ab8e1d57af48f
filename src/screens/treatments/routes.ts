import { TreatmentRegisterScreen } from './TreatmentRegisterScreen';

export const treatmentScreens = {
  TreatmentRegister: TreatmentRegisterScreen,
};
