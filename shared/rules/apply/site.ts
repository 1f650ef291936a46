import { siteFields } from '../../schema/layout';
import type { Payload } from '../../schema/operations';
import { fitsSite } from '../layout';
import { isUnresolved } from '../lifecycle';
import { Refusal } from '../refusals';
import { isAbsent } from '../siteData';
import type { Edit } from './edit';
import { parseOrRefuse } from './validate';

export function upsertSite(edit: Edit, fields: Payload<'site'>): void {
  edit.require('editLayout');
  const { site, rows } = edit.data;
  if (isAbsent(edit.data)) {
    edit.requireCreation();
    return edit.create('site', {
      ...edit.blank(),
      ...parseOrRefuse(siteFields, { ...site, ...fields }),
      orgId: edit.context.actor.orgId,
      deleted: false,
    });
  }
  if (site.deleted) throw new Refusal('not_found');
  const merged = edit.merge('site', site, fields);
  const isCutOff = [...rows.values()].some(
    (row) => !row.deleted && fitsSite(row, site) && !fitsSite(row, merged),
  );
  if (isCutOff) throw new Refusal('row_outside_site');
  edit.write('site', merged);
}

export function deleteSite(edit: Edit): void {
  edit.require('editLayout');
  if (isAbsent(edit.data)) throw new Refusal('not_found');
  for (const { findings } of edit.data.contents.values()) {
    if ([...findings.values()].some(isUnresolved)) throw new Refusal('has_unresolved');
  }
  edit.overwrite('site', edit.data.site, { deleted: true });
}
