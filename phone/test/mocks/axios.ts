import { isOffline } from './@react-native-community/netinfo';

// The real axios over real HTTP, except that nothing gets through while the phone is offline.
const axios = jest.requireActual('axios');
const sendOverHttp = axios.getAdapter('http');

axios.defaults.proxy = false;
axios.defaults.adapter = (config) =>
    isOffline() ? Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK', config)) : sendOverHttp(config);

module.exports = axios;
