{% macro icon(name) %}
<svg class="icon" aria-hidden="true"><use href="../static/icons.svg#{{ name }}"/></svg>
{% endmacro %}

{# A file opens in a new tab, so that a name or a signature already entered is kept. #}
{% macro link_row(href, icon_name, title, detail, is_file=false) %}
<a class="link-row" href="{{ href }}"{% if is_file %} target="_blank"{% endif %}>
  <span class="tile">{{ icon(icon_name) }}</span>
  <span class="grow"><strong>{{ title }}</strong> <span class="secondary">{{ detail }}</span></span>
  {{ icon("download" if is_file else "chevron-right") }}
</a>
{% endmacro %}

{% macro outcome(tone, icon_name) %}
<section class="card outcome">
  <span class="disc {{ tone }}">{{ icon(icon_name) }}</span>
  {{ caller() }}
</section>
{% endmacro %}

{% macro attachment_rows(token, attachments) %}
{% for attachment in attachments %}
{% set file_type = "PDF" if attachment.media_type == "application/pdf" else "Photo" %}
{{ link_row(token ~ "/attachments/" ~ attachment.id, "shield", attachment_labels[attachment.type], file_type, is_file=true) }}
{% endfor %}
{% endmacro %}

{% macro confirmation_dialog(title, action, submit_label) %}
<dialog aria-labelledby="dialog-title">
  <form class="stack" action="{{ action }}" method="post">
    <h2 id="dialog-title">{{ title }}</h2>
    {{ caller() }}
    <p class="error" role="alert" data-request-error></p>
    <button class="button danger" type="submit">{{ submit_label }}</button>
    <button class="button quiet" type="button" id="close-dialog" autofocus>Annuler</button>
  </form>
</dialog>
{% endmacro %}
