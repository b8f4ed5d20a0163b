import { buildStaffUser } from '../../tests/support/builders';
import { listStaffByRole } from './staffList';

function listGuideNames(staffFields) {
  return listStaffByRole(staffFields.map(buildStaffUser), 'guide').map((user) => user.display_name);
}

it('omits other roles', () => {
  const names = listGuideNames([{ display_name: 'Inês', role: 'supervisor' }, { display_name: 'Marta' }]);

  expect(names).toEqual(['Marta']);
});

it('sorts activated accounts before invited ones, and disabled ones last', () => {
  const names = listGuideNames([
    { display_name: 'Ana', active: false },
    { display_name: 'Lena', is_activated: false },
    { display_name: 'Tiago', is_activated: true },
  ]);

  expect(names).toEqual(['Tiago', 'Lena', 'Ana']);
});

it('sorts an accented name with its base letter', () => {
  const names = listGuideNames([{ display_name: 'Bruno' }, { display_name: 'Álvaro' }]);

  expect(names).toEqual(['Álvaro', 'Bruno']);
});
