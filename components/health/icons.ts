import Droplet from 'lucide-react-native/icons/droplet';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';

export const HEALTH_ICONS = {
  meal: Utensils,
  water: Droplet,
  medication: Pill,
  weight: Weight,
  vaccine: Syringe,
};
