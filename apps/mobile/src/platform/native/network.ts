import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

// The app reads only the link state, so the library's periodic request to a Google server is switched off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  async sendRequest({ url, ...request }) {
    const response = await fetch(url, request);
    return { status: response.status, body: await response.text() };
  },

  openSocket(url, listener) {
    const webSocket = new WebSocket(url);
    webSocket.onopen = () => listener.onOpen();
    webSocket.onmessage = (event) => listener.onMessage(String(event.data));
    webSocket.onclose = () => listener.onClose();
    return {
      send: (text) => webSocket.send(text),
      close() {
        webSocket.onmessage = null;
        webSocket.onclose = null;
        // Android ignores `close` during the handshake, so such a socket is closed when it opens.
        if (webSocket.readyState === WebSocket.CONNECTING) webSocket.onopen = () => webSocket.close();
        else webSocket.close();
      },
    };
  },

  subscribeToConnectivity(listener) {
    let wasConnected: boolean | undefined;
    return NetInfo.addEventListener((state) => {
      const isConnected = state.isConnected ?? true;
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      listener(isConnected);
    });
  },
};
