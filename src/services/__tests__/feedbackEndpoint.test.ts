import { createFeedbackEndpoint } from '../feedbackEndpoint';

function post(address, answeredFrom) {
  globalThis.fetch = async () => ({ ok: true, status: 200, url: answeredFrom });
  return createFeedbackEndpoint(address).send({}, new AbortController().signal);
}

test.each([
  'https://feedback.test',
  'https://Feedback.test:443/Inbox/',
  'https://feedback.test:8443?form=1#top',
  'https://feedback.test/kotak/é?to=a%20b&sale=50%',
])('an answer from %s, as a client tidies that address, is no redirect', async address => {
  await expect(post(address, new URL(address).href)).resolves.toBeUndefined();
});

test.each(['https://wifi.test/inbox', 'https://feedback.test/inbox/', 'https://feedback.test/inbox?login'])(
  'an answer from %s is one',
  async page => {
    await expect(post('https://feedback.test/inbox', page)).rejects.toThrow('redirected');
  },
);
