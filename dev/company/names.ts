import type { PersonName } from '@/domain/rules/names';
import type { SeededRandom } from './random';

const NAME_GROUPS = [
  {
    firstNames: 'Ana Beatriz Diogo Duarte Inês João Leonor Marta Miguel Nuno Rita Tiago',
    lastNames: 'Almeida Barros Cardoso Carvalho Costa Fonseca Gonçalves Lopes Moreira Pinto Sousa Teixeira',
  },
  {
    firstNames: 'Anja Clara Felix Greta Hannes Jürgen Katrin Lena Lukas Moritz Nele Stefan',
    lastNames: 'Bauer Becker Brandt Fischer Hoffmann Keller Krüger Müller Neumann Richter Schäfer Weiß',
  },
  {
    firstNames: 'Alice Callum Chloe Daniel Eleanor Grace Harry Isla Megan Oliver Owen Siobhán',
    lastNames: "Bennett Campbell Clarke Davies Fletcher Hughes Lloyd-Jones Murray O'Brien Parker Reid Walsh",
  },
  {
    firstNames: 'Adriana Camila Carlos Diego Elena Javier Lucía Mateo Paula Rafael Santiago Valeria',
    lastNames: 'Álvarez Castillo Delgado García Herrera Jiménez Morales Muñoz Navarro Ortega Romero Vargas',
  },
  {
    firstNames: 'Aditi Ananya Arjun Deepa Ishaan Kavya Meera Nikhil Rahul Rohan Sanjay Tara',
    lastNames: 'Banerjee Chopra Desai Gupta Iyer Joshi Kapoor Mehta Nair Patel Reddy Shah',
  },
  {
    firstNames: 'Abena Adaeze Ayo Chidi Efua Emeka Folake Kofi Ngozi Sade Tunde Yaw',
    lastNames: 'Adeyemi Afolabi Appiah Asante Balogun Boateng Diallo Eze Nwosu Obi Osei Owusu',
  },
  {
    firstNames: 'Amir Dalia Farah Hassan Karim Lina Nadia Omar Rania Salma Tariq Yusuf',
    lastNames: 'Abbas Aziz Darwish Farouk Hamdan Ibrahim Khalil Mansour Nasser Rahman Saleh Yılmaz',
  },
  {
    firstNames: 'Bo Hao Jia Jun Kai Lian Mei Ming Ning Wen Xin Yan',
    lastNames: 'Chen Guo Ho Huang Lam Lin Liu Tan Wong Wu Zhang Zhou',
  },
  {
    firstNames: 'Agnieszka Bartosz Ewa Ivana Jakub Kasia Łukasz Marek Milena Pavel Petra Zofia',
    lastNames: 'Bondar Horvat Jurić Kovač Kowalczyk Król Mazur Novak Petrović Sikora Wójcik Zając',
  },
  {
    firstNames: 'Anders Astrid Elin Freja Henrik Karin Lars Maja Nils Oskar Sigrid Søren',
    lastNames: 'Åberg Dahl Ekström Hansen Holm Jørgensen Larsen Lund Nyberg Sandvik Solberg Strand',
  },
].map(({ firstNames, lastNames }) => ({
  firstNames: firstNames.split(' '),
  lastNames: lastNames.split(' '),
}));

export function generateName(random: SeededRandom): PersonName {
  const group = random.pickItem(NAME_GROUPS);
  const lastNameGroup = random.getBoolean(0.8) ? group : random.pickItem(NAME_GROUPS);
  return { firstName: random.pickItem(group.firstNames), lastName: random.pickItem(lastNameGroup.lastNames) };
}
