// Every file that declares an edit. They load at launch, so that a restored queue shows before its screens open.
import './me';
import './follows';
import './safety';
import './pets';
import './vouches';
import './notifications';
import './achievements';
import './gallery';
import './health';
import './uploads';
import './family';
import './lost';
import './avatar';
