export async function openEngageTab(phone, room, section = 'Polls') {
  await phone.openRoom(room.name);
  await phone.openTab('Engage');
  await phone.openTab(section);
  return phone;
}
