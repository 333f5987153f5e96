{% macro render_button(label, url) %}
<p style="margin: 24px 0;">
  <a href="{{ url }}" style="display: inline-block; padding: 15px 24px; background: #24375C; border-radius: 14px; color: #FFFFFF; font-weight: 700; text-decoration: none;">{{ label }}</a>
</p>
{% endmacro %}

{% macro render_subheading(text) %}
<h2 style="margin: 24px 0 0; font-size: 17px;">{{ text }}</h2>
{% endmacro %}

{# `rows` is a list of (label, value) pairs. #}
{% macro render_details(rows) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin: 16px 0; padding: 10px 16px; background: #F4F6FA; border-radius: 14px;">
  {% for label, value in rows %}
  <tr>
    <td valign="top" width="30%" style="padding: 6px 12px 6px 0; color: #586784; overflow-wrap: normal;">{{ label }}</td>
    <td valign="top" style="padding: 6px 0; font-weight: 700;">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
{% endmacro %}
