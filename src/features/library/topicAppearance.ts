import Accessibility from 'lucide-react-native/icons/accessibility';
import Bandage from 'lucide-react-native/icons/bandage';
import Bath from 'lucide-react-native/icons/bath';
import Bone from 'lucide-react-native/icons/bone';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Drama from 'lucide-react-native/icons/drama';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Globe from 'lucide-react-native/icons/globe';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Microscope from 'lucide-react-native/icons/microscope';
import Palette from 'lucide-react-native/icons/palette';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';

import type { TopicId } from '../../domain/library/topics';
import type { IconSource } from '../../ui/Icon';
import type { Tint } from '../../ui/theme';

export const APPEARANCE_BY_TOPIC: Record<TopicId, { icon: IconSource; tint: Tint }> = {
  vitalSigns: { icon: HeartPulse, tint: 'error' },
  symptomsAndPain: { icon: Thermometer, tint: 'warning' },
  medication: { icon: Pill, tint: 'violet' },
  personalCare: { icon: Bath, tint: 'blue' },
  mobilityAndAids: { icon: Accessibility, tint: 'primary' },
  woundsAndHygiene: { icon: Bandage, tint: 'warning' },
  talkingWithPatients: { icon: MessagesSquare, tint: 'blue' },
  handoverAndEmergencies: { icon: Siren, tint: 'error' },
  firstPhrases: { icon: Hand, tint: 'warning' },
  numbersAndTime: { icon: Clock, tint: 'violet' },
  people: { icon: Users, tint: 'error' },
  food: { icon: Utensils, tint: 'primary' },
  home: { icon: House, tint: 'violet' },
  gettingAround: { icon: TrainFront, tint: 'blue' },
  shopping: { icon: ShoppingBag, tint: 'warning' },
  bodyAndHealth: { icon: Stethoscope, tint: 'error' },
  work: { icon: Briefcase, tint: 'blue' },
  commonVerbs: { icon: Footprints, tint: 'primary' },
  describingThings: { icon: Palette, tint: 'violet' },
  natureAndWeather: { icon: CloudSun, tint: 'warning' },
  feelingsAndCharacter: { icon: Drama, tint: 'error' },
  opinionsAndDebate: { icon: MessageCircle, tint: 'blue' },
  careerAndBusiness: { icon: TrendingUp, tint: 'primary' },
  societyAndPolitics: { icon: Landmark, tint: 'violet' },
  scienceAndEnvironment: { icon: Leaf, tint: 'primary' },
  paperworkAndHousing: { icon: FileText, tint: 'warning' },
  capitals: { icon: Globe, tint: 'blue' },
  chemicalElements: { icon: FlaskConical, tint: 'primary' },
  anatomy: { icon: Bone, tint: 'error' },
  medicalPrefixes: { icon: Microscope, tint: 'violet' },
};
