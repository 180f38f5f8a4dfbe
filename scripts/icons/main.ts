import { writeAndroidResources } from './writeAndroidResources';
import { writeIosAssets } from './writeIosAssets';

writeAndroidResources();
void writeIosAssets();
