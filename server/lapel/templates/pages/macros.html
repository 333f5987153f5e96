{# `name` is the id of a symbol in `static/icons.svg`. #}
{% macro render_icon(name) %}
<svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"/></svg>
{% endmacro %}

{# The top of a card that has one message. `tone` is a color class of `static/pages.css`. #}
{% macro render_message(icon_name, heading, text, tone="warning") %}
<div class="message">
  <span class="icon-circle {{ tone }}">{{ render_icon(icon_name) }}</span>
  <h1>{{ heading }}</h1>
  <p class="secondary">{{ text }}</p>
</div>
{% endmacro %}

{# The content of an element with the class `row`. #}
{% macro render_row(icon_name, title, subtitle) %}
<span class="icon-circle muted">{{ render_icon(icon_name) }}</span>
<span><strong>{{ title }}</strong><small class="secondary">{{ subtitle }}</small></span>
{% endmacro %}

{% macro render_app_button(path, label="Open Lapel", tone="") %}
<a class="button {{ tone }}" href="lapel://{{ path }}">{{ label }}</a>
{% endmacro %}
