export function putPushToken(client, token) {
  return client.put("/me/push-token", { token });
}
