export async function selectRoomMenuItem(phone, title: string) {
  await phone.getButton('Room menu').click();
  await phone.getButton(new RegExp(`^${title}`)).click();
}
