// The first route that matches wins, so the order counts.
import './preferNewestBuild';
import '../../src/services/device/browser/serviceWorker';
