const FAULT_PROBABILITY = 0.25;

function createErrorResponse(status, code) {
  return {status, headers: {}, data: JSON.stringify({error: {code, message: 'injected fault'}})};
}

/** Injects faults into requests. `deliverLateRequests` sends the copies that the network has held back. */
export function createNetworkFaults() {
  const lateRequests = [];

  const faults = [
    function loseRequest() {
      throw new Error('injected fault: request lost');
    },
    async function loseResponse(sendRequest) {
      await sendRequest();
      throw new Error('injected fault: response lost');
    },
    function delayRequest(sendRequest) {
      lateRequests.push(sendRequest);
      throw new Error('injected fault: request delayed');
    },
    async function repeatRequest(sendRequest) {
      await sendRequest();
      return sendRequest();
    },
    function repeatRequestLater(sendRequest) {
      lateRequests.push(sendRequest);
      return sendRequest();
    },
    function expireSessionToken(sendRequest, request) {
      return request.headers.has('Authorization') ? createErrorResponse(401, 'unauthenticated') : sendRequest();
    },
    function refuseRequest() {
      return createErrorResponse(503, 'service_unavailable');
    },
  ];

  async function sendWithFaults(random, request, sendHttpRequest) {
    const sendRequest = () =>
      sendHttpRequest({
        ...request,
        headers: request.headers.concat(),
        signal: undefined,
        onUploadProgress: undefined,
        onDownloadProgress: undefined,
      });
    return random.getBoolean(FAULT_PROBABILITY) ? random.pickItem(faults)(sendRequest, request) : sendRequest();
  }

  async function deliverLateRequests() {
    for (const sendRequest of lateRequests.splice(0)) {
      await sendRequest();
    }
  }

  return {sendWithFaults, deliverLateRequests};
}
