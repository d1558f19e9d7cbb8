import type { LinkRepository } from '../../server/src/store/links';
import type { MemoryDatabase } from './database';
import { LINKS, oldestFirst } from './linkTables';

export function linkRepository(db: MemoryDatabase): LinkRepository {
  const links = db.table(LINKS);
  return {
    find: async id => links.get(id),
    ofAthletes: async ids => links.filter(link => ids.includes(link.athleteId)).sort(oldestFirst),
    ofSupervisor: async id => links.filter(link => link.supervisorId === id).sort(oldestFirst),
    save: async saved => saved.forEach(link => links.put(link)),
    async remove(ids) {
      links.remove(link => ids.includes(link.id));
    },
  };
}
