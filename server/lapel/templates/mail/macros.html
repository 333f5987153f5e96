{% macro render_button(label, url) %}
<table role="presentation" cellpadding="0" cellspacing="0" style="margin: 20px 0 16px;">
  <tr>
    <td class="button" style="background-color: #24375C; border-radius: 14px; mso-padding-alt: 15px 24px;">
      <a href="{{ url }}" style="display: block; padding: 15px 24px; border-radius: 14px; color: #FFFFFF; font-weight: bold; text-decoration: none;">{{ label }}</a>
    </td>
  </tr>
</table>
{% endmacro %}

{% macro render_subheading(text) %}
<h2 style="margin: 24px 0 0; font-size: 17px;">{{ text }}</h2>
{% endmacro %}

{# Outlook for Windows ignores `white-space`, so each line break becomes an element. #}
{% macro render_multiline_text(text) %}
<p>{{ text.splitlines() | join("<br>" | safe) }}</p>
{% endmacro %}

{% macro render_panel() %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin: 16px 0; table-layout: fixed;">
  <tr>
    <td class="panel" style="padding: 10px 16px; background-color: #F4F6FA; border-radius: 14px;">{{ caller() }}</td>
  </tr>
</table>
{% endmacro %}

{# `rows` is a list of (label, value) pairs. #}
{% macro render_details(rows) %}
{% call render_panel() %}
<table width="100%" cellpadding="0" cellspacing="0">
  {% for label, value in rows %}
  <tr>
    <th class="secondary" scope="row" align="left" valign="top" width="34%" style="padding: 6px 12px 6px 0; color: #586784; font-weight: normal;">{{ label }}</th>
    <td valign="top" style="padding: 6px 0; font-weight: bold; word-break: break-word;">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
{% endcall %}
{% endmacro %}
