import { apiUrl } from './app.json';
import { parseReleaseApiUrl } from './src/api/parseReleaseApiUrl';
import { createNativeServices } from './src/native/createNativeServices';
import { registerApp } from './src/registerApp';

registerApp(createNativeServices(parseReleaseApiUrl(apiUrl)));
