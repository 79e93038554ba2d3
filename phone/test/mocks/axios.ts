import { isOffline } from './@react-native-community/netinfo';

// The real axios over real HTTP, except that nothing gets through while the phone is offline.
const axios = jest.requireActual('axios');
const sendOverHttp = axios.getAdapter('http');
const deliver = (_config, send) => send();

axios.defaults.proxy = false;
axios.defaults.adapter = async (config) => {
    if (isOffline()) throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
    return axios.link.carry(config, () => sendOverHttp(config));
};

/** A test replaces `carry` to lose a call or its answer, or to answer in the server's place. */
axios.link = { carry: deliver };
axios.resetMock = () => (axios.link.carry = deliver);

module.exports = axios;
